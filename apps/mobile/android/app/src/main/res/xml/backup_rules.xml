<?xml version="1.0" encoding="utf-8"?>
<!-- API 28 to 30. Only the AsyncStorage database is included, so photo files are excluded. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="clientSideEncryption" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
