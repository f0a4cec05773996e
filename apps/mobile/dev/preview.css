/* Unlike iOS and Android, react-native-web ignores a Switch's thumbColor while it is on. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
