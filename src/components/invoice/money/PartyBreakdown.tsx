import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import {
  formatCount,
  formatMoneyShort,
  getMoneyTotals,
  hasMargin,
  NO_PARTY,
  type MoneyTotals,
  type PartyTotals,
} from '@/domain';
import { Avatar, Button, Icon, SegmentedControl, Text, toOptions } from '@/src/components/ui';
import { formatMonth } from './months';
import type { MonthTotals } from './useMonthlyTotals';

const GROUP_OPTIONS = toOptions({ clients: 'Clients', drivers: 'Drivers' });
const COLLAPSED_ROW_COUNT = 5;

type Group = (typeof GROUP_OPTIONS)[number]['value'];
type PartyFigures = Pick<PartyTotals, 'name' | 'transferCount'> &
  MoneyTotals & { id: string; hasMargin: boolean };

interface BreakdownProps {
  totals: MonthTotals;
  currency: string;
  hasRevenue: boolean;
}

interface PartyRowProps extends Omit<BreakdownProps, 'totals'> {
  party: PartyFigures;
  onPress?: () => void;
}

function PartyRow({ party, currency, hasRevenue, onPress }: PartyRowProps) {
  const { name, transferCount, revenueCents, costCents } = party;
  const marginCents = revenueCents - costCents;
  const captions = [
    transferCount > 0 && formatCount(transferCount, 'transfer'),
    hasRevenue && `${formatMoneyShort(costCents, currency)} cost`,
  ];
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-divider py-1.5 active:opacity-70"
    >
      <Avatar name={name} color={onPress ? 'accent' : 'textMuted'} />
      <View className="flex-1">
        <Text variant="labelStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {captions.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="labelStrong">
          {formatMoneyShort(hasRevenue ? revenueCents : costCents, currency)}
        </Text>
        {hasRevenue && !party.hasMargin && (
          <Text variant="caption" color="textMuted">
            Two currencies
          </Text>
        )}
        {hasRevenue && party.hasMargin && (
          <Text variant="caption" color={marginCents < 0 ? 'danger' : 'success'}>
            {formatMoneyShort(marginCents, currency)} margin
          </Text>
        )}
      </View>
      <View className="w-[18px]">{onPress && <Icon name="chevron-forward" size={18} />}</View>
    </Pressable>
  );
}

function listPartyFigures(parties: Record<string, PartyTotals>, currency: string): PartyFigures[] {
  return Object.entries(parties)
    .map(([id, party]) => ({
      ...party,
      ...getMoneyTotals([party], currency),
      id,
      hasMargin: hasMargin(party, currency),
    }))
    .filter(({ revenueCents, costCents }) => revenueCents !== 0 || costCents !== 0)
    .sort(
      (first, second) =>
        second.revenueCents - first.revenueCents || second.costCents - first.costCents,
    );
}

/** A month's revenue, cost and margin by client or by driver, the largest first. */
export function PartyBreakdown({ totals, ...rowProps }: BreakdownProps) {
  const navigation = useNavigation();
  const [group, setGroup] = useState<Group>('clients');
  const [isExpanded, setIsExpanded] = useState(false);
  const parties = listPartyFigures(totals[group], rowProps.currency);
  const visibleParties = isExpanded ? parties : parties.slice(0, COLLAPSED_ROW_COUNT);

  function openParty({ id, name }: PartyFigures) {
    if (group === 'clients') navigation.navigate('ClientDetail', { organizationId: id });
    else navigation.navigate('CompanyInvoices', { kind: 'driver', counterparty: { id, name } });
  }

  return (
    <View className="gap-1">
      <SegmentedControl
        label="Group by"
        options={GROUP_OPTIONS}
        value={group}
        onChange={setGroup}
      />
      <View>
        {visibleParties.map((party) => (
          <PartyRow
            key={party.id}
            party={party}
            onPress={party.id === NO_PARTY.id ? undefined : () => openParty(party)}
            {...rowProps}
          />
        ))}
      </View>
      {parties.length === 0 && (
        <Text variant="label" color="textMuted" className="py-4 text-center">
          Nothing in {rowProps.currency} for {formatMonth(totals.month)}.
        </Text>
      )}
      {visibleParties.length < parties.length && (
        <Button
          label={`Show all ${parties.length}`}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
