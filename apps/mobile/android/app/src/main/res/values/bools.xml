<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Before API 28, backups are not end-to-end encrypted and requireFlags is ignored. -->
    <bool name="supports_encrypted_backup">false</bool>
</resources>
