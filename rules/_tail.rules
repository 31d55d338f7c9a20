    }

    match /users/{userId}/notifications/{notificationId} {
      allow read: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
        && request.resource.data.isRead is bool;
    }

    match /users/{userId}/devices/{token} {
      function isValidDevice(device) {
        return device.keys().hasOnly(['userId', 'platform', 'token', 'isEnabled', 'registeredAt'])
          && device.userId == userId
          && device.platform in ['android', 'ios']
          && device.token == token
          && token.matches('[A-Za-z0-9_:-]+')
          && device.isEnabled is bool
          && device.registeredAt is number;
      }

      allow read, delete: if isUser(userId);
      allow create, update: if isUser(userId) && isValidDevice(request.resource.data);
    }
  }
}
