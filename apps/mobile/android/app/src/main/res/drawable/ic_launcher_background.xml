<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <path android:pathData="M0 0H1024V1024H0Z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startX="297" android:startY="154" android:endX="727" android:endY="870">
                <item android:color="#26105C" android:offset="0" />
                <item android:color="#7D3BE8" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:pathData="M0 0H1024V1024H0Z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="radial" android:centerX="532" android:centerY="588" android:gradientRadius="308">
                <item android:color="#80F08CD0" android:offset="0" />
                <item android:color="#00F08CD0" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
