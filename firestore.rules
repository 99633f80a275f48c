rules_version = '2';

// A request that no rule allows is denied. `airlines` and `entitlements` have no rule, so only the
// Admin SDK reads and writes them.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the Admin SDK can set the `airlineId` claim.
    function isMemberOf(airlineId) {
      return request.auth != null
        && airlineId is string
        && request.auth.token.get('airlineId', null) == airlineId;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    match /packages/{packageId} {
      allow read: if isMemberOf(resource.data.airlineId);
    }

    match /versionRecords/{recordId} {
      function isOwnerOf(record) {
        return isMemberOf(record.airlineId) && record.ownerId == request.auth.uid;
      }

      // Checking the stored and the new document against one token keeps both ids unchanged.
      function isWritable(record) {
        return isOwnerOf(record) && record.isPublished == false;
      }

      function hasValidFields(record) {
        return record.keys().hasOnly([
            'airlineId', 'ownerId', 'isPublished', 'name', 'installed', 'latest', 'storeId',
            'notes', 'archived', 'updatedAt'
          ])
          && isText(record.name, 1, 80)
          && isText(record.installed, 0, 40)
          && (record.latest == null || isText(record.latest, 0, 40))
          && (record.storeId == null || isText(record.storeId, 0, 160))
          && isText(record.notes, 0, 1000)
          && record.archived is bool
          && record.updatedAt is int;
      }

      allow read: if isOwnerOf(resource.data);
      allow read: if isMemberOf(resource.data.airlineId) && resource.data.isPublished == true;
      allow create: if isWritable(request.resource.data) && hasValidFields(request.resource.data);
      allow update: if isWritable(resource.data)
        && isWritable(request.resource.data)
        && hasValidFields(request.resource.data);
      // A queued deletion is repeated when its reply was lost, so a missing document is allowed.
      allow delete: if request.auth != null && (resource == null || isWritable(resource.data));
    }
  }
}
