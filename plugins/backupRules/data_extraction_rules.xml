<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="attachments" />
  </cloud-backup>
</data-extraction-rules>
