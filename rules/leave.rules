      match /leaveRequests/{leaveRequestId} {
        allow read: if isAdmin()
          || isOwnMembership(resource.data.approver.id)
          || isOwnMembership(resource.data.applicant.id)
          || isFamilyOf(resource.data.applicant.id);
      }

      match /leaveDetails/{leaveRequestId} {
        allow get: if isOwnMembership(resource.data.applicantId)
          || isOwnMembership(resource.data.approverId);
      }

      match /courseLeave/{courseLeaveId} {
        allow read: if isAdmin() || isFacultyOf(resource.data.courseId);
      }

