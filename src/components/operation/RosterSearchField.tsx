/** The roster's search input, with a button that clears it. */

import type { JSX } from 'react';

import { colors } from '../../styles';
import { Icon, IconButton, TextField } from '../common';

export interface RosterSearchFieldProps {
  search: string;
  onSearchChange: (search: string) => void;
}

export function RosterSearchField({ search, onSearchChange }: RosterSearchFieldProps): JSX.Element {
  return (
    <TextField
      role="searchbox"
      label="Search players"
      placeholder="Search players"
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={search}
      leading={<Icon name="search" size={20} color={colors.textSecondary} />}
      trailing={
        search !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={colors.textSecondary}
            onPress={() => onSearchChange('')}
          />
        )
      }
      onChangeText={onSearchChange}
    />
  );
}
