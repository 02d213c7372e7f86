/** Which screens are open, as plain data that a navigator can be reset to. */
export interface Arrangement {
  readonly index?: number;
  readonly routes: {
    readonly key?: string;
    readonly name: string;
    readonly params?: object;
    readonly state?: Arrangement;
  }[];
}

/** The tabs, and the screens over them. Back restores any that were dropped. */
const MAX_STACKED = 6;

interface NavigatorState extends Omit<Arrangement, 'routes'> {
  readonly type?: string;
  readonly routes: readonly (Omit<Arrangement['routes'][number], 'state'> & {
    readonly state?: NavigatorState;
  })[];
}

const isOvergrownStack = ({ type, routes }: NavigatorState): boolean =>
  type === 'stack' && routes.length > MAX_STACKED;

export function isOvergrown(state: NavigatorState): boolean {
  return (
    isOvergrownStack(state) ||
    state.routes.some((route) => route.state && isOvergrown(route.state))
  );
}

/** Leaves out screens drawn ahead, and the oldest ones of an overgrown stack. */
export function arrangementOf(state: NavigatorState): Arrangement {
  const dropped = isOvergrownStack(state)
    ? state.routes.length - MAX_STACKED
    : 0;
  return {
    index: (state.index ?? 0) - dropped,
    routes: state.routes
      .filter((_, at) => at === 0 || at > dropped)
      .map(({ key, name, params, state: inner }) =>
        // A navigator's own params are orders, which it would obey again.
        inner
          ? { key, name, state: arrangementOf(inner) }
          : { key, name, params },
      ),
  };
}

export function shownScreenOf({ routes, index = 0 }: Arrangement): string {
  const { key, name, state } = routes[index];
  return state ? shownScreenOf(state) : (key ?? name);
}
