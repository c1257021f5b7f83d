import type { PageProps, RootRoutes } from "core/navigation/routes";

/** The props of a page that is rendered outside its route. Navigation calls are recorded. */
export const createPageProps = <Name extends keyof RootRoutes>(
  name: Name,
  params?: RootRoutes[Name]
): PageProps<Name> =>
  ({
    route: { key: name, name, params },
    navigation: { navigate: jest.fn(), goBack: jest.fn() }
  }) as unknown as PageProps<Name>;
