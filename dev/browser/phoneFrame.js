export function isDesktopWindow() {
  return window === window.top && matchMedia('(min-width: 600px) and (pointer: fine)').matches;
}

/** An iframe gives the app a phone-sized window, so that modals and `Dimensions` agree with it. */
export function showPhoneFrame(container) {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = document.title;
  frame.src = location.href;
  container.append(frame);
}
