import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import RestoreLink from '@/components/backup/RestoreLink';
import Button from '@/components/common/Button';
import Invitation from '@/components/common/Invitation';
import Txt from '@/components/common/Txt';

import GrowthIllustration from './GrowthIllustration';

export default function Welcome(): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      <Invitation picture={<GrowthIllustration />}>
        <View className="gap-2">
          <Txt kind="section" role="heading" className="text-center">
            Watch it change
          </Txt>
          <Txt tone="quiet" className="text-center">
            Photograph a beard, a plant or a renovation, lining each shot up on
            the ghost of an earlier one. Your photos stay on this device.
          </Txt>
        </View>
        <Button
          label="Start your first project"
          onPress={() => router.navigate('/project/new')}
        />
        <RestoreLink />
      </Invitation>
    </ScrollView>
  );
}
