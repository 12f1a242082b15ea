/* Each family is named by its PostScript name, as on the phone. */

@font-face {
  font-family: 'CommitMono-400Regular';
  src: url('../../assets/fonts/CommitMono-400Regular.otf');
}

@font-face {
  font-family: 'CommitMono-700Regular';
  src: url('../../assets/fonts/CommitMono-700Regular.otf');
}

@font-face {
  font-family: 'DepartureMono-Regular';
  src: url('../../assets/fonts/DepartureMono-Regular.otf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
