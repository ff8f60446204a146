<?xml version="1.0" encoding="utf-8"?>
<!-- artwork/splash-moon.svg, centred in the 288 dp canvas that Android masks to a 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="54" android:translateY="54">
        <path android:pathData="M36 90a54 54 0 1 0 108 0a54 54 0 1 0 -108 0Z">
            <aapt:attr name="android:fillColor">
                <gradient android:type="linear" android:startX="68" android:startY="40" android:endX="112" android:endY="140">
                    <item android:color="#FFF6EA" android:offset="0" />
                    <item android:color="#FAC9E0" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path android:fillColor="#D98BB5" android:fillAlpha="0.3" android:pathData="M60.6 70.7a10.8 10.8 0 1 0 21.6 0a10.8 10.8 0 1 0 -21.6 0ZM98.1 62.8a4.9 4.9 0 1 0 9.8 0a4.9 4.9 0 1 0 -9.8 0ZM120.9 78.2a3.7 3.7 0 1 0 7.4 0a3.7 3.7 0 1 0 -7.4 0ZM92.0 100.6a15.0 15.0 0 1 0 30.0 0a15.0 15.0 0 1 0 -30.0 0ZM65.6 109.7a7.1 7.1 0 1 0 14.2 0a7.1 7.1 0 1 0 -14.2 0ZM52.0 92.0a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0 -6.8 0ZM86.6 127.8a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0 -6.8 0Z" />
        <path android:fillColor="#FFE7C2" android:pathData="M148 27Q149.3 34.7 157 36Q149.3 37.3 148 45Q146.7 37.3 139 36Q146.7 34.7 148 27ZM28 129Q28.7 133.3 33 134Q28.7 134.7 28 139Q27.3 134.7 23 134Q27.3 133.3 28 129Z" />
    </group>
</vector>
