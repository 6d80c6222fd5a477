@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../../assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
  font-family: Inter-Regular, sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

.launch-error {
  margin: 64px 16px;
  white-space: pre-wrap;
}
