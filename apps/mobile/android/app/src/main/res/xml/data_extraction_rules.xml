<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and later. Only the AsyncStorage database is included, so photo files are excluded. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
