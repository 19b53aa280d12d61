<!-- The colours of src/theme/colors.ts that native views use. -->
<resources>
  <color name="background">#131617</color>
  <color name="surface">#1C2022</color>
  <color name="track">#17FFFFFF</color>
  <color name="text_primary">#F5F7F6</color>
  <color name="text_secondary">#C2C9CC</color>
  <color name="primary">#8FD6A0</color>
  <color name="primary_glow">#3D8FD6A0</color>
  <color name="primary_border">#338FD6A0</color>
  <color name="primary_transparent">#008FD6A0</color>
  <color name="food">#F0926B</color>
  <color name="food_glow">#2BF0926B</color>
  <color name="food_border">#33F0926B</color>
  <color name="food_transparent">#00F0926B</color>
  <color name="ring_start">#5FBF85</color>
  <color name="ring_end">#C4F2B4</color>
  <color name="hero_start">#1C2321</color>
  <color name="hero_end">#16301F</color>
  <color name="logo_start">#27493A</color>
  <color name="logo_end">#111A15</color>
  <color name="logo_vein">#1B3227</color>
</resources>
