@font-face {
  font-family: Pretendard-Regular;
  src: url('../assets/fonts/Pretendard-Regular.otf');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard-ExtraBold;
  src: url('../assets/fonts/Pretendard-ExtraBold.otf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
  /* Wraps Korean between words. */
  word-break: keep-all;
}

/* Phones overlay their scroll indicators and draw no focus ring on a text field. */
* {
  scrollbar-width: none;
}

input {
  outline: none;
}

#root {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0c5a3c;
}

#splash img {
  width: 128px;
}

body:has(.phone-frame) {
  display: grid;
  place-items: center;
  background: #dfe9e3;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0b1511;
  border-radius: 36px;
  box-shadow: 0 24px 64px #0b151140;
}

.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 16px;
  border: 0;
  border-radius: 20px 20px 0 0;
  font: 14px Pretendard-Regular;
  text-align: center;
}

.share-sheet::backdrop {
  background: #0008;
}

.share-sheet img {
  max-width: 100%;
  max-height: 60vh;
}

.share-sheet button {
  width: 100%;
  height: 52px;
  border: 0;
  border-radius: 14px;
  font: 16px Pretendard-SemiBold;
}
