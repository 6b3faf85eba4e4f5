import BookOpen from 'lucide-react-native/icons/book-open';
import ListTree from 'lucide-react-native/icons/list-tree';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Figure } from '../../components/Figure';
import { flow } from '../../components/flow';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useAccount, useNamedAccount } from '../../hooks/accounts';
import { useRangeOf, useWording } from '../../hooks/app';
import { describeRange } from '../../i18n/reportWords';
import type { ScreenProps } from '../../navigation/routes';
import { ListPage } from '../../templates/ListPage';

export function AccountScreen({ navigation, route }: ScreenProps<'Account'>) {
  const wording = useWording();
  const { t, format } = wording;
  const { id, period = 'thisYear' } = route.params;
  const hasLedger = useWorkspace().desk.hasFeature('account-ledger');
  const rangeOf = useRangeOf();
  const read = useAccount(id);
  const account = read.data;
  const parent = useNamedAccount(account?.parentId ?? '');
  const open = (accountId: string) => navigation.push('Account', { id: accountId, period });

  function details({
    code,
    name,
    nameAr,
    type,
    parentId,
    isPostable,
    balanceMinor,
    children,
  }: NonNullable<typeof account>) {
    return (
      <>
        <Card>
          <Figure icon={Wallet} label={t('accounts.balance')} minor={balanceMinor} />
          <View style={flow.tight}>
            <Fact label={t('accounts.code')}>{code}</Fact>
            <Fact label={t('accounts.type')}>{t(`accounts.types.${type}`)}</Fact>
            <Fact label={t('accounts.use')}>{t(isPostable ? 'accounts.postable' : 'accounts.notPostable')}</Fact>
          </View>
        </Card>
        {(hasLedger || parentId !== null) && (
          <Card flush>
            {hasLedger && (
              <LinkRow
                icon={BookOpen}
                title={t('ledger.title')}
                detail={describeRange(rangeOf(period), false, wording)}
                onPress={() => navigation.push('Ledger', { account: { id, code, name, nameAr }, period })}
              />
            )}
            {parentId !== null && (
              <LinkRow
                ruled={hasLedger}
                icon={ListTree}
                tone="neutral"
                title={t('accounts.parent')}
                detail={format.facts(parent.account?.code, parent.title)}
                onPress={() => open(parentId)}
              />
            )}
          </Card>
        )}
        {children.length > 0 && (
          <Text role="heading" size="body" bold>
            {t('accounts.children')}
          </Text>
        )}
      </>
    );
  }

  return (
    <ListPage
      heading={{ eyebrow: t('accounts.title'), title: account ? format.name(account) : t('entry.account') }}
      read={{ ...read, data: account?.children }}
      idOf={(child) => child.id}
      renderRow={(child) => (
        <AmountRow
          title={format.name(child)}
          detail={child.code}
          minor={child.balanceMinor}
          onPress={() => open(child.id)}
        />
      )}
      above={account && details(account)}
    />
  );
}
