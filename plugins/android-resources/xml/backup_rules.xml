<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower: records leave the phone only end-to-end encrypted or by direct transfer. -->
<full-backup-content>
  <include domain="file" path="mmkv" requireFlags="clientSideEncryption" />
  <include domain="file" path="mmkv" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
