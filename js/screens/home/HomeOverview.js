import {memo} from 'react';
import {View} from 'react-native';
import {HomeNotices} from './HomeNotices';
import {PracticeCard} from './PracticeCard';
import {SampleGallery} from './SampleGallery';

/** Everything on Home but the user's own patients. `width` includes the page margins. */
export const HomeOverview = memo(function HomeOverview({samples, isSearching, width, onOpen}) {
  return (
    <View>
      {!isSearching && <HomeNotices />}
      {!isSearching && <PracticeCard />}
      {samples.length > 0 && <SampleGallery samples={samples} width={width} onOpen={onOpen} />}
    </View>
  );
});
