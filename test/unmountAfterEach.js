import { cleanup } from '@testing-library/react-native/pure';

// The library's own hook yields to the event loop before it unmounts, which lets the timers of
// lists and animations update components outside `act`.
afterEach(cleanup);
