@font-face {
  font-family: 'YsabeauInfant-Medium';
  src: url('../src/assets/fonts/YsabeauInfant-Medium.ttf');
}
@font-face {
  font-family: 'YsabeauInfant-SemiBold';
  src: url('../src/assets/fonts/YsabeauInfant-SemiBold.ttf');
}
@font-face {
  font-family: 'YsabeauInfant-Bold';
  src: url('../src/assets/fonts/YsabeauInfant-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
}

:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  position: relative;
  display: flex;
  flex-direction: column;
}

.date-input {
  min-height: 48px;
  font: 19px 'YsabeauInfant-SemiBold';
}

.desktop {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: light-dark(#e6e0f2, #0b0717);
  font: 19px 'YsabeauInfant-SemiBold';
}

.desktop iframe {
  width: 390px;
  height: min(844px, 96vh);
  border: 0;
  border-radius: 32px;
  box-shadow: 0 12px 48px rgb(40 14 96 / 25%);
}

.desktop nav {
  display: grid;
  gap: 12px;
  max-width: 240px;
}

.desktop a {
  color: light-dark(#6420d6, #c7abff);
}
