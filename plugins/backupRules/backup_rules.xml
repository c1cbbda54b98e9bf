<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  <exclude domain="file" path="attachments" />
</full-backup-content>
