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

/* A Switch is a track, a thumb and an input. react-native-web styles them inline, hence !important. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(+ div + input[role='switch']) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(+ input[role='switch']) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: #fff !important;
}

div:has(+ input[role='switch']:checked) {
  margin-left: -29px !important;
}
