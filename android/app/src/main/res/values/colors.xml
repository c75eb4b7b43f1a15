<resources>
  <color name="brand">#1DB3B3</color>
  <color name="colorPrimary">#0F7575</color>
</resources>
