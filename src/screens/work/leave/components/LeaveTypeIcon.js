import IconCircle from '../../../../components/IconCircle';

const APPEARANCE_BY_TYPE = {
  annual: {icon: 'island', tone: 'teal'},
  sick: {icon: 'thermometer', tone: 'pink'},
  other: {icon: 'calendar-blank-outline', tone: 'indigo'},
};

const LeaveTypeIcon = ({type, size = 40}) => (
  <IconCircle {...APPEARANCE_BY_TYPE[type]} size={size} />
);

export default LeaveTypeIcon;
