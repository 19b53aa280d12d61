<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape>
      <corners android:radius="24dp" />
      <gradient
        android:angle="315"
        android:endColor="@color/hero_end"
        android:startColor="@color/hero_start" />
    </shape>
  </item>
  <item>
    <shape>
      <corners android:radius="24dp" />
      <gradient
        android:centerX="0"
        android:centerY="0"
        android:endColor="@color/primary_transparent"
        android:gradientRadius="160dp"
        android:startColor="@color/primary_glow"
        android:type="radial" />
      <stroke android:width="1dp" android:color="@color/primary_border" />
    </shape>
  </item>
</layer-list>
