import { Component } from 'react'
import { View } from 'react-native'

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }

export const Camera = {
	getCameraPermissionsAsync: jest.fn(async () => GRANTED),
	requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
}

export class CameraView extends Component {
	componentDidMount() {
		this.props.onCameraReady?.()
	}

	async takePictureAsync() {
		throw new Error('A test that takes a picture supplies it with jest.spyOn')
	}

	render() {
		return <View />
	}
}
