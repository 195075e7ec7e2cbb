@font-face {
  font-family: Outfit-Light;
  src: url('/files/assets/fonts/Outfit-Light.ttf');
}

@font-face {
  font-family: Outfit-Regular;
  src: url('/files/assets/fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit-Medium;
  src: url('/files/assets/fonts/Outfit-Medium.ttf');
}

@font-face {
  font-family: Outfit-SemiBold;
  src: url('/files/assets/fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/files/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
