<!-- Copies of the values in src/theme/colors.ts, for the views that React Native does not draw. -->
<resources>
    <color name="brand">#8DC28A</color>
    <color name="mark_background">#22362A</color>
    <color name="screen_background">#151718</color>
    <color name="series_waist">#8DC28A</color>
    <color name="series_weight">#7FB0F2</color>
    <color name="text_primary">#FFFFFF</color>
    <color name="text_secondary">#BDC3CB</color>
</resources>
