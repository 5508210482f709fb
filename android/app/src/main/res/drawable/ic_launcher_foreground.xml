<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/appIcon.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path
            android:pathData="M31.4,79.6a32,32 0,1 1,45.2 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="10" />
        <path
            android:pathData="M54,58l12.5,-16"
            android:strokeColor="#FF9800"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="#FF9800"
            android:pathData="M46,58a8,8 0,1 0,16 0a8,8 0,1 0,-16 0" />
    </group>
</vector>
