<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, centered in the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M4,20 Q24,-1 44,20"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="4.6" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M10,24.5 h3 a2,2 0 0 1 2,2 v11 a2,2 0 0 1 -2,2 h-3 a2,2 0 0 1 -2,-2 v-11 a2,2 0 0 1 2,-2 z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M22.5,17 h3 a2,2 0 0 1 2,2 v18.5 a2,2 0 0 1 -2,2 h-3 a2,2 0 0 1 -2,-2 v-18.5 a2,2 0 0 1 2,-2 z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M35,24.5 h3 a2,2 0 0 1 2,2 v11 a2,2 0 0 1 -2,2 h-3 a2,2 0 0 1 -2,-2 v-11 a2,2 0 0 1 2,-2 z" />
    </group>
</vector>
