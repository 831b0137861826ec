/* Each family is named after its file, which is how both phone platforms look fonts up. */
@font-face {
  font-family: Barlow-Regular;
  src: url('../../assets/fonts/Barlow-Regular.ttf');
}

@font-face {
  font-family: Barlow-Medium;
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: Barlow-SemiBold;
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: Barlow-Bold;
  src: url('../../assets/fonts/Barlow-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* The browser would take a left-to-right signature stroke for its own Back gesture. */
  overscroll-behavior: none;
}

body {
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 48px);
  margin: auto;
  border: 10px solid #05080f;
  border-radius: 32px;
  box-shadow: 0 0 0 100vmax #cbd2dc;
}
