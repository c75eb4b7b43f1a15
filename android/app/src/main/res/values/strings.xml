<resources>
  <string name="app_name">Turcica</string>
</resources>