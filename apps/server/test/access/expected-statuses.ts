// The expected status for each caller. These tables are written from the product's access rules,
// never derived from a route's allowedRoles.
//
// `owner` is the temp worker whose records the request names. `candidate`, `temp`, `staff` and
// `administrator` are other users of the owner's branch.

export function allowEveryone(status) {
  return {
    anonymous: status,
    owner: status,
    candidate: status,
    temp: status,
    staff: status,
    administrator: status,
    otherBranchStaff: status,
  };
}

export function allowSignedIn(status) {
  return { ...allowEveryone(status), anonymous: 401 };
}

/** The route acts on the caller's own data. */
export function allowWorkers(status) {
  return { ...allowSignedIn(403), owner: status, candidate: status, temp: status };
}

export function allowTempWorkers(status) {
  return { ...allowWorkers(status), candidate: 403 };
}

/** The route names one of the owner's records. */
export function allowOwner(status) {
  return { ...allowWorkers(404), owner: status };
}

export function allowTempOwner(status) {
  return { ...allowOwner(status), candidate: 403 };
}

/** The route lists, or acts on, data of the caller's own branches. */
export function allowAllStaff(status) {
  return { ...allowSignedIn(403), staff: status, administrator: status, otherBranchStaff: status };
}

/** The route names a record of the owner's branch. */
export function allowBranchStaff(status) {
  return { ...allowAllStaff(status), otherBranchStaff: 404 };
}

export function allowAdministrators(status) {
  return { ...allowSignedIn(403), administrator: status };
}
