import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollContainer from '../../components/ScrollContainer';
import { useSession } from '../../hooks/useSession';
import MfaCard from './MfaCard';
import PasskeysCard from './PasskeysCard';

export default function SecurityScreen({ navigation }) {
  const { user } = useSession();

  return (
    <Screen title="Sign-in and security" subtitle={user.email} actions={null}>
      <ScrollContainer>
        <PasskeysCard />
        <MfaCard isEnrolled={user.mfaEnrolled} />
        <Card padded={false}>
          <ListRow
            icon="form-textbox-password"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Card>
      </ScrollContainer>
    </Screen>
  );
}
