// What each feature adds to the open case of the ward group. The steps are independent of each other.
export { downloadCasePhoto } from './downloadCasePhoto';
export { postEchoPoll } from './postEchoPoll';
