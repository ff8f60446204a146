<?xml version="1.0" encoding="utf-8"?>
<resources>
    <bool name="supports_encrypted_backup">true</bool>
</resources>
