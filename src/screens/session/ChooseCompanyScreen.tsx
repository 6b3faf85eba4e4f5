import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionButton } from '../../components/ActionButton';
import { BrandMark } from '../../components/BrandMark';
import { CompanyRow } from '../../components/CompanyRow';
import { flow } from '../../components/flow';
import { useRuntime } from '../../context/RuntimeContext';
import { SheetHost } from '../../layout/SheetHost';
import { Sheet } from '../../modals/Sheet';
import type { Membership } from '../../types/session';

export function ChooseCompanyScreen({ memberships }: { memberships: Membership[] }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <GestureHandlerRootView style={flow.fill}>
      <SheetHost>
        <View style={[flow.fill, flow.centred]}>
          <BrandMark />
        </View>
        <View style={flow.fill} />
        <Sheet
          title={t('session.chooseCompany')}
          actions={
            <ActionButton kind="secondary" label={t('common.cancel')} onPress={() => void session.askToSignIn()} />
          }
        >
          {memberships.map((member) => (
            <CompanyRow
              key={member.companyId}
              member={member}
              onPress={() => session.switchCompany(member.companyId)}
            />
          ))}
        </Sheet>
      </SheetHost>
    </GestureHandlerRootView>
  );
}
