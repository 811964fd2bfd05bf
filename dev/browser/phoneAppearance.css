/* Makes the browser draw text and inputs as a phone does. */

input,
textarea,
select {
  outline: none;
}

body [dir] {
  overflow-wrap: anywhere;
}

/* Barlow has no Greek or Cyrillic. A phone falls back to a sans-serif font, a browser to a serif one. */
@font-face {
  font-family: Barlow_500Medium;
  src: local('Arial'), local('Liberation Sans'), local('DejaVu Sans');
  unicode-range: U+0370-052F;
}

@font-face {
  font-family: Barlow_600SemiBold;
  src: local('Arial Bold'), local('Liberation Sans Bold'), local('DejaVu Sans Bold');
  unicode-range: U+0370-052F;
}

@font-face {
  font-family: Barlow_700Bold;
  src: local('Arial Bold'), local('Liberation Sans Bold'), local('DejaVu Sans Bold');
  unicode-range: U+0370-052F;
}

@font-face {
  font-family: BarlowCondensed_700Bold;
  src: local('Arial Bold'), local('Liberation Sans Bold'), local('DejaVu Sans Bold');
  unicode-range: U+0370-052F;
}

/* react-native-web ignores thumbColor on a checked Switch. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
