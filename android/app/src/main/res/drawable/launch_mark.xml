<?xml version="1.0" encoding="utf-8"?>
<!-- src/components/BrandMark.tsx at 96 dp, centred on the 288 dp canvas of a system splash icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="72" android:translateY="72">
        <path
            android:fillColor="@color/mark_background"
            android:pathData="M18,0 H54 A18,18 0 0,1 72,18 V54 A18,18 0 0,1 54,72 H18 A18,18 0 0,1 0,54 V18 A18,18 0 0,1 18,0 Z" />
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
