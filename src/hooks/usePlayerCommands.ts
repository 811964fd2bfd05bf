/** The commander's changes to one player. Each stays pending until the roster shows its result. */

import { removePlayer, updatePlayer, type PlayerReference } from '../services/api/roster';
import { rosterKeys } from '../state/queryKeys';
import { useServices } from '../state/ServicesContext';
import { useCommand, type Command } from './useCommand';

export interface PlayerCommands {
  /** Takes the id of the new unit. */
  moveCommand: Command<string>;
  marshalCommand: Command<boolean>;
  removeCommand: Command<void>;
}

export function usePlayerCommands(player: PlayerReference): PlayerCommands {
  const { queryClient } = useServices();
  const refetchRoster = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: rosterKeys.detail(player.operationId) });
  return {
    moveCommand: useCommand<string>(
      (apiClient, unitId) => updatePlayer(apiClient, player, { unitId }),
      refetchRoster,
      'Player not moved.'
    ),
    marshalCommand: useCommand<boolean>(
      (apiClient, isMarshal) => updatePlayer(apiClient, player, { isMarshal }),
      refetchRoster,
      'Marshal role not changed.'
    ),
    removeCommand: useCommand(
      (apiClient) => removePlayer(apiClient, player),
      refetchRoster,
      'Player not removed.'
    ),
  };
}
