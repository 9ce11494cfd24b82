<?xml version="1.0" encoding="utf-8"?>
<!-- The lines of src/components/BrandMark.tsx, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.9" android:scaleY="0.9" android:translateX="21.2" android:translateY="19.8">
        <path
            android:pathData="M14,25 H58"
            android:strokeColor="@color/series_weight"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M14,35 C30,35 36,51 55,51"
            android:strokeColor="@color/series_waist"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="@color/series_waist"
            android:pathData="M50.5,51 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0 Z" />
    </group>
</vector>
