import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { RouteInput, RouteName, RouteReply, User } from '@terrain/contract';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { Api } from '../api/api';
import { ApiError } from '../api/errors';
import { createQueryClient } from '../api/queryClient';
import { readOnly } from '../api/readOnly';
import NoticeHost from '../shell/NoticeHost';
import ViewerScope from '../shell/ViewerScope';
import { useNotices } from '../stores/notices';
import { closePrompt } from '../stores/prompts';
import { useSession } from '../stores/session';
import ThemeRoot from '../theme/ThemeRoot';
import { aUser } from './fixtures';

/** What the server answers, by route. A handler may throw an `ApiError`. */
export type Replies = {
  [Name in RouteName]?:
    RouteReply<Name> | ((input: RouteInput<Name>) => RouteReply<Name> | Promise<RouteReply<Name>>);
};

interface Options {
  replies?: Replies;
  user?: Partial<User>;
  viewer?: 'rider' | 'demo' | 'link' | 'signedOut';
}

interface Rendered {
  /** Every call that reached the server, in order. */
  calls: { name: RouteName; input: unknown }[];
  /** Where the content asked to go, in order. */
  visits: { name: string; params?: object }[];
}

const Stack = createStackNavigator();

/** Renders `content` as a screen, with the app's providers and a scripted server. */
export async function renderInApp(content: ReactElement, options: Options = {}): Promise<Rendered> {
  const { viewer = 'rider' } = options;
  const user = aUser(options.user);
  const replies: Replies = { getMe: user, getDashboardOwner: user, ...options.replies };
  const rendered: Rendered = { calls: [], visits: [] };

  const call = async (name: RouteName, input: unknown): Promise<unknown> => {
    rendered.calls.push({ name, input });
    if (!(name in replies)) throw new ApiError('not-found');
    const reply: unknown = replies[name];
    return typeof reply === 'function' ? (reply as (input: unknown) => unknown)(input) : reply;
  };
  const api = { call, upload: call } as Api;
  const queryClient = createQueryClient({ gcTime: Infinity });
  queryClient.setQueryData([viewer === 'link' ? 'getDashboardOwner' : 'getMe', {}], user);

  useSession.setState({ session: { kind: viewer, token: 'token', userId: user.id } });
  useNotices.setState({ queue: [] });
  closePrompt();

  render(
    <ThemeRoot>
      <ViewerScope api={viewer === 'demo' ? readOnly(api) : api} queryClient={queryClient}>
        <NavigationContainer
          onUnhandledAction={({ payload }) => {
            if (payload) rendered.visits.push(payload as Rendered['visits'][number]);
          }}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="UnderTest">{() => content}</Stack.Screen>
          </Stack.Navigator>
          <NoticeHost />
        </NavigationContainer>
      </ViewerScope>
    </ThemeRoot>,
  );
  await act(() => Promise.resolve());
  return rendered;
}
