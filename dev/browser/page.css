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
}

body {
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

/* Otherwise the browser takes a stroke for a fling, its Back gesture or a text selection. */
[aria-label='Signature pad'] {
  touch-action: none;
  user-select: none;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 48px);
  margin: auto;
  border: 10px solid #05080f;
  border-radius: 32px;
  box-shadow: 0 0 0 100vmax #cbd2dc;
}
