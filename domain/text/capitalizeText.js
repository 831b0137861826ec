export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
