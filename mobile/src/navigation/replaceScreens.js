/** Removes every screen named in `screenNames` from the stack, and opens `nextRoutes` instead. */
export function replaceScreens(navigation, screenNames, nextRoutes) {
  const state = navigation.getState();
  const routes = [...state.routes.filter(({ name }) => !screenNames.includes(name)), ...nextRoutes];
  navigation.reset({ ...state, routes, index: routes.length - 1 });
}
