/**
 * Makes a thunk that runs one at a time in each store. Callers who come during a run share one
 * further run, so each gets an answer that was asked for after its call.
 */
export function singleFlight(thunk) {
  const flights = new WeakMap();
  return () => (dispatch, getState) => {
    if (!flights.has(getState)) flights.set(getState, { last: Promise.resolve(), waiting: null });
    const flight = flights.get(getState);
    const run = () => {
      flight.waiting = null;
      return thunk(dispatch, getState);
    };
    flight.waiting ??= flight.last = flight.last.then(run, run);
    return flight.waiting;
  };
}
