import type { Feature } from '../../navigation/feature';
import { AttendanceSessionScreen } from './AttendanceSessionScreen';
import { StudentAttendanceScreen } from './StudentAttendanceScreen';

export const attendanceFeature: Feature = {
  screens: {
    AttendanceSession: {
      component: AttendanceSessionScreen,
      roles: ['admin', 'faculty'],
      moduleName: 'attendance',
    },
    StudentAttendance: { component: StudentAttendanceScreen, moduleName: 'attendance' },
  },
};
