<?xml version="1.0" encoding="utf-8"?>
<!-- The directory of src/platform/native/plaintextCache.ts. -->
<paths>
    <cache-path name="plaintext" path="plaintext/" />
</paths>
