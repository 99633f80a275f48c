rules_version = '2';

// A request that no rule allows is denied. `airlines`, `entitlements` and `supersededPackages` have
// no rule, so only the Admin SDK reads and writes them.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the Admin SDK can set the `airlineId` claim.
    function isMemberOf(airlineId) {
      return request.auth != null
        && airlineId is string
        && request.auth.token.get('airlineId', null) == airlineId;
    }

    function isOwnerOf(document) {
      return isMemberOf(document.airlineId) && document.ownerId == request.auth.uid;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    match /packages/{packageId} {
      allow read: if isMemberOf(resource.data.airlineId);
    }

    // The id contains the owner's, so no user can replace the report of another.
    match /deviceReports/{reportId} {
      function hasValidFields(report) {
        return report.keys().hasOnly([
            'airlineId', 'ownerId', 'deviceId', 'deviceName', 'appVersion', 'packages', 'reportedAt'
          ])
          && report.deviceId.matches('[0-9a-f-]{36}')
          && isText(report.deviceName, 1, 60)
          && isText(report.appVersion, 1, 40)
          && report.packages is list
          && report.packages.size() <= 50
          && report.reportedAt == request.time;
      }

      allow create, update: if isOwnerOf(request.resource.data)
        && reportId == request.auth.uid + '_' + request.resource.data.deviceId
        && hasValidFields(request.resource.data);
    }

    match /users/{userId}/deletedVersionRecords/{recordId} {
      function isOwner() {
        return isMemberOf(request.auth.token.airlineId) && request.auth.uid == userId;
      }

      allow get: if isOwner();
      allow create, update: if isOwner()
        && request.resource.data.keys().hasOnly(['deletedAt'])
        && request.resource.data.deletedAt is int;
    }

    match /versionRecords/{recordId} {
      // Checking the stored and the new document against one token keeps both ids unchanged.
      function isWritable(record) {
        return isOwnerOf(record) && record.isPublished == false;
      }

      function hasValidTimes(times) {
        return times is map
          && times.keys().hasOnly(['name', 'installed', 'latest', 'storeId', 'notes', 'archived'])
          && times.get('name', 0) is int
          && times.get('installed', 0) is int
          && times.get('latest', 0) is int
          && times.get('storeId', 0) is int
          && times.get('notes', 0) is int
          && times.get('archived', 0) is int;
      }

      // Version 1.0.0 writes no `fieldUpdatedAt`.
      function hasValidFields(record) {
        return record.keys().hasOnly([
            'airlineId', 'ownerId', 'isPublished', 'name', 'installed', 'latest', 'storeId',
            'notes', 'archived', 'updatedAt', 'fieldUpdatedAt'
          ])
          && isText(record.name, 1, 80)
          && isText(record.installed, 0, 40)
          && (record.latest == null || isText(record.latest, 0, 40))
          && (record.storeId == null || isText(record.storeId, 0, 160))
          && isText(record.notes, 0, 1000)
          && record.archived is bool
          && record.updatedAt is int
          && hasValidTimes(record.get('fieldUpdatedAt', {}));
      }

      // A transaction reads a record before it creates it.
      allow get: if isMemberOf(request.auth.token.airlineId) && resource == null;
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
