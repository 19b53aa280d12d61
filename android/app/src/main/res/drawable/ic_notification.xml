<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="1.25" android:scaleY="1.25">
    <path
      android:pathData="M50,19 a31,31 0 1,1 -29.5,21.4"
      android:strokeColor="@android:color/white"
      android:strokeLineCap="round"
      android:strokeWidth="9" />
    <path
      android:fillColor="@android:color/white"
      android:pathData="M37,63 c-2,-17 9,-27 27,-26 c1,18 -10,28 -27,26 z" />
  </group>
</vector>
