<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape>
      <corners android:radius="24dp" />
      <solid android:color="@color/surface" />
    </shape>
  </item>
  <item>
    <shape>
      <corners android:radius="24dp" />
      <gradient
        android:centerX="0"
        android:centerY="0"
        android:endColor="@color/food_transparent"
        android:gradientRadius="160dp"
        android:startColor="@color/food_glow"
        android:type="radial" />
      <stroke android:width="1dp" android:color="@color/food_border" />
    </shape>
  </item>
</layer-list>
