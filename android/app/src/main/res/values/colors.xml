<!-- These follow src/constants/palette.js. -->
<resources>
  <color name="app_background">#FBF7F1</color>
  <color name="app_primary">#B23E14</color>
</resources>
