export { waitUntil } from '../../dev/processes/waitUntil';
