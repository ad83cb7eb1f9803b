/** `undetermined`: a request shows the system dialog. `denied`: only the system settings grant it. */
export type Permission = 'granted' | 'denied' | 'undetermined';
