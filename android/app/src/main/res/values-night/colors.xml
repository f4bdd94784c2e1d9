<resources>
  <color name="app_background">#0C1527</color>
  <color name="app_primary">#FFA97E</color>
</resources>
