<resources>
  <string name="app_name">Ourfold</string>
</resources>